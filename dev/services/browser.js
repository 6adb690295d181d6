async function downloadJson(fileName, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([text], { type: 'application/json' }),
  );
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
}

function pickFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        byteCount: file.size,
        readText: () => file.text(),
      });
    };
    input.click();
  });
}

function copyText(text) {
  return navigator.clipboard.writeText(text);
}

async function openUrl(url) {
  window.open(url, '_blank', 'noopener');
}

/** Returns the `files`, `sharing` and `links` services on browser APIs. */
export function createBrowserServices() {
  return {
    files: { shareJson: downloadJson, pickFile },
    sharing: { copyText, shareText: copyText },
    links: { canOpenUrl: async url => url.startsWith('https:'), openUrl },
  };
}
