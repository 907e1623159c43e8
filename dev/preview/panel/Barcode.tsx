import { useEffect, useState } from 'react';
import {
  prepareZXingModule,
  writeBarcode,
  type WriteResult,
} from 'zxing-wasm/writer';
import wasmUrl from 'zxing-wasm/writer/zxing_writer.wasm?url';
import type { ScannableCode } from '../sample';
import { holdUpToCamera } from './holdUpToCamera';

prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const Barcode = ({
  label,
  format,
  text,
}: ScannableCode & { label: string }) => {
  const [drawn, setDrawn] = useState<WriteResult>();

  useEffect(() => {
    void writeBarcode(text, { format, scale: 6 }).then(setDrawn);
  }, [format, text]);

  if (!drawn?.image) return null;
  const { image, svg } = drawn;
  return (
    <button
      className={`barcode ${format}`}
      onClick={() => holdUpToCamera(image)}
    >
      <img alt={label} src={`data:image/svg+xml,${encodeURIComponent(svg)}`} />
      Show to the camera
    </button>
  );
};

export default Barcode;
