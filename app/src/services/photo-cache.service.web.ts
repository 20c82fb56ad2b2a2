/** A page cannot reach the browser's cache; only the server's headers govern it. */
export async function clearPhotoCache(): Promise<void> {}
