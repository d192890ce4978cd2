/** 4032×3024 with GPS tags and orientation 6. Its top half is red, which upright is the right half. */
export function sidewaysJpeg(sharp) {
  const redHalf = { create: { width: 4032, height: 1512, channels: 3, background: 'red' } };
  return sharp({ create: { width: 4032, height: 3024, channels: 3, background: 'blue' } })
    .composite([{ input: redHalf, top: 0, left: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
}
