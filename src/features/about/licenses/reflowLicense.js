const RULE_PATTERN = /^-+$/;
const HEADING_PATTERNS = {
  centered: /^ {8,}\S/,
  numbered: /^ {2}\d+\. /,
  capitalized: /^[A-Z &]+$/,
  fontLicenseTitle: /^SIL OPEN FONT LICENSE/,
};

function isHeadingLine(line) {
  return Object.values(HEADING_PATTERNS).some((pattern) => pattern.test(line));
}

function createBlock(lines, isHeading) {
  return { text: lines.join(' ').replace(/\s+/g, ' ').trim(), isHeading };
}

/** Converts the hard-wrapped lines of a licence to [{ text, isHeading }], so that paragraphs wrap at any width. */
export function reflowLicense(lines) {
  const paragraphs = lines
    .filter((line) => !RULE_PATTERN.test(line))
    .join('\n')
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.split('\n'));
  return paragraphs
    .flatMap(([firstLine, ...otherLines]) =>
      isHeadingLine(firstLine)
        ? [createBlock([firstLine], true), createBlock(otherLines, false)]
        : [createBlock([firstLine, ...otherLines], false)],
    )
    .filter(({ text }) => text !== '');
}
