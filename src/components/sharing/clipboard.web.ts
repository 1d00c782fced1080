// expo-clipboard can report success in a browser when the copy failed.
export async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}
