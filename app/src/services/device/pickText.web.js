/** Lets the member choose a file, and resolves to it, or to undefined. It has a `size` and an async `text()`. */
export const pickText = (accept) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve());
    input.click();
  });
