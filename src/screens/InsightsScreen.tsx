export function InsightsScreen(): null {
  return null;
}
