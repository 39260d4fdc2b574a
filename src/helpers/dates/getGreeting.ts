export function getGreeting(time: Date): string {
  const hour = time.getHours();
  if (hour >= 4 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}
