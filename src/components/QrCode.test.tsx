import { render, screen } from '@testing-library/react-native';
import decodeQrCode from 'jsqr';
import Svg, { Path } from 'react-native-svg';
import { QrCode } from './QrCode';

const PIXELS_PER_MODULE = 4;
const BYTES_PER_PIXEL = 4;

/** Draws the unit squares of the rendered path as black RGBA pixels on white. */
function rasterizeQrCode() {
  const size = Number(screen.UNSAFE_getByType(Svg).props.viewBox.split(' ')[2]) * PIXELS_PER_MODULE;
  const darkModules = new Set(screen.UNSAFE_getByType(Path).props.d.match(/\d+ \d+/g));
  const pixels = new Uint8ClampedArray(size * size * BYTES_PER_PIXEL).map((_value, byteIndex) => {
    const pixelIndex = Math.floor(byteIndex / BYTES_PER_PIXEL);
    const position = [pixelIndex % size, pixelIndex / size].map(offset =>
      Math.floor(offset / PIXELS_PER_MODULE),
    );
    return darkModules.has(position.join(' ')) ? 0 : 255;
  });
  return { pixels, size };
}

it('decodes back to the access URL', () => {
  const accessUrl = 'ss://Y2hhY2hhMjAtaWV0Zi1wb2x5MTMwNTpTYW1wbGU@[2001:db8::5]:12345/?outline=1';
  render(<QrCode text={accessUrl} label="QR code" />);

  const { pixels, size } = rasterizeQrCode();

  expect(decodeQrCode(pixels, size, size).data).toBe(accessUrl);
});
