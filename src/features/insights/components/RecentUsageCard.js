export function RecentUsageCard() {
  return null;
}
