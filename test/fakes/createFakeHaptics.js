export function createFakeHaptics() {
  const playedFeedback = [];
  return { playedFeedback, playFeedback: (type) => playedFeedback.push(type) };
}
