/** Returns the red, green and blue values of a #RRGGBB colour, each from 0 to 255. */
export function parseChannels(colorHex) {
  return [1, 3, 5].map((index) => parseInt(colorHex.slice(index, index + 2), 16));
}

/** Returns the opaque colour of foregroundHex drawn over backgroundHex at opacity. */
export function blendColors(foregroundHex, backgroundHex, opacity) {
  const background = parseChannels(backgroundHex);
  const channels = parseChannels(foregroundHex).map((channel, index) =>
    Math.round(channel * opacity + background[index] * (1 - opacity)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
