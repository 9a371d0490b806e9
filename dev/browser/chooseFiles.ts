/** Shows the browser's file chooser. Resolves to no files when the user cancels it. */
export function chooseFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), options, {
    type: "file",
    hidden: true,
  });
  return new Promise((resolve) => {
    function resolveFiles() {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener("change", resolveFiles);
    input.addEventListener("cancel", resolveFiles);
    document.body.append(input);
    input.click();
  });
}
