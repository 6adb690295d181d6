import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import { useServices } from './useServices';

/**
 * `file` is the last picked file, or null. `pickFile()` opens the system picker
 * and resolves whether the user picked one.
 */
export function useFilePicker() {
  const { t } = useTranslation();
  const { files } = useServices();
  const [file, setFile] = useState(null);

  async function pickFile() {
    try {
      const pickedFile = await files.pickFile();
      if (pickedFile) {
        setFile(pickedFile);
      }
      return pickedFile !== null;
    } catch {
      showToast({ message: t('backup.pickFailed'), tone: 'error' });
      return false;
    }
  }

  return { file, pickFile, clearFile: () => setFile(null) };
}
