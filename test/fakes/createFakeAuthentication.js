/** initialResult, and the argument of setResult, is the outcome of each prompt: 'success', 'failure' or 'unavailable'. */
export function createFakeAuthentication(initialResult = 'success') {
  let result = initialResult;
  const authentication = {
    promptCount: 0,
    shareSheetDismissalCount: 0,
    isAppSwitcherCovered: false,
    async authenticateUser() {
      authentication.promptCount += 1;
      return result;
    },
    async setAppSwitcherCovered(isCovered) {
      authentication.isAppSwitcherCovered = isCovered;
    },
    async dismissShareSheet() {
      authentication.shareSheetDismissalCount += 1;
    },
    setResult(nextResult) {
      result = nextResult;
    },
  };
  return authentication;
}
