/** Opens the browser's file dialog. None if it is cancelled. */
export function chooseFiles(options: { accept?: string; multiple?: boolean; capture?: string }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  // Outside the document it could be collected while the dialog is open.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...input.files!]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
