/** The image library. It is heavy, so the first photo that needs it loads it, and it keeps nothing between photos. */
export const loadSharp = async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
};
