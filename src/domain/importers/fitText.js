/** Returns text, cut to maxLength with an ellipsis if it is longer. The cut never splits a surrogate pair. */
export function fitText(text, maxLength) {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
