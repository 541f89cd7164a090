/** Opens the browser's file dialog. None if it is cancelled. */
export function chooseFiles(options: { accept?: string; multiple?: boolean; capture?: string }) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...input.files!]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
