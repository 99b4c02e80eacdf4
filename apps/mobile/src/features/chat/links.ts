/** With `position`, the thread opens at that message and highlights it. */
export function getThreadHref(roomId: string, position?: number): string {
  return position === undefined ? `/chat/${roomId}` : `/chat/${roomId}?position=${position}`;
}

export function getDetailsHref(roomId: string): string {
  return `/chat/${roomId}/details`;
}
