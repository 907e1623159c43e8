import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import type { ScannableCode } from '../../dev/preview/sample';

const WIDTH = 1280;
const HEIGHT = 720;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/writer/zxing_writer.wasm'),
    ).buffer,
  },
});

const blankPicture = () => Buffer.alloc(WIDTH * HEIGHT, WHITE);

/** The codes stand side by side, each in the middle of its share of the width. */
async function pictureOf(codes: ScannableCode[]) {
  const picture = blankPicture();
  const share = WIDTH / codes.length;
  for (const [place, { format, text }] of codes.entries()) {
    const { symbol, error } = await writeBarcode(text, { format });
    if (error) throw new Error(error);
    const scale = Math.floor(
      Math.min((share * 0.9) / symbol.width, (HEIGHT * 0.6) / symbol.height),
    );
    const left = Math.round((place + 0.5) * share - (symbol.width * scale) / 2);
    const top = Math.round((HEIGHT - symbol.height * scale) / 2);

    symbol.data.forEach((shade, index) => {
      if (shade) return;
      const x = left + (index % symbol.width) * scale;
      const y = top + Math.floor(index / symbol.width) * scale;
      for (let row = y; row < y + scale; row++)
        picture.fill(BLACK, row * WIDTH + x, row * WIDTH + x + scale);
    });
  }
  return picture;
}

const oneFrameVideo = (picture: Buffer) =>
  Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    picture,
    Buffer.alloc(picture.length / 2, NO_COLOUR),
  ]);

/** A video file that Chromium plays as its webcam, reading it anew for each frame. */
export function createFakeCamera(file: string) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, oneFrameVideo(blankPicture()));
  return {
    chromiumArgs: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ],
    async show(codes: ScannableCode[]) {
      const picture = await pictureOf(codes);
      // Written in place, since Chromium may have the file open.
      writeFileSync(file, oneFrameVideo(picture), { flag: 'r+' });
    },
  };
}

export type FakeCamera = ReturnType<typeof createFakeCamera>;
