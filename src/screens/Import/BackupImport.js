import { BackupFailure } from '../../components/BackupFailure';
import { BackupProgress } from '../../components/BackupProgress';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useBackupReading } from '../../hooks/useBackupReading';
import { ImportPreview } from './ImportPreview';

/**
 * A whole screen that validates, previews and imports a backup from any source.
 * `file` is `{ name, byteCount, readText }`, and is read once for each object.
 * After a failure, the button `retryLabel` calls `onRetry` to get a new one.
 */
export function BackupImport({
  title,
  file,
  readErrorMessage,
  retryLabel,
  onRetry,
}) {
  const reading = useBackupReading(file);
  const header = <StackHeader title={title} />;

  if (reading.status === 'ready') {
    return (
      <ImportPreview
        header={header}
        fileName={file.name}
        backup={reading.backup}
        summary={reading.summary}
      />
    );
  }
  return (
    <Screen header={header}>
      {reading.status === 'reading' ? (
        <BackupProgress progress={reading.progress} />
      ) : (
        <BackupFailure
          error={reading.error}
          readErrorMessage={readErrorMessage}
          actionLabel={retryLabel}
          onAction={onRetry}
        />
      )}
    </Screen>
  );
}
