export function InboxNotices() {
  return null;
}
