// A closed browser tab runs nothing; mail takes over there.
export async function startInboxTask(): Promise<void> {}

export async function stopInboxTask(): Promise<void> {}
