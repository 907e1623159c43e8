import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { ScannerProps } from '../../../src/native/device';
import { CODE_FORMATS } from '../sample';
import { useSwitch } from '../useSwitch';
import { takeHeldPicture } from './heldPicture';

const LOOK_EVERY_MS = 200;

prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

function frameOf(video: HTMLVideoElement | null) {
  if (!video?.videoWidth) return undefined;
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context?.drawImage(video, 0, 0);
  return context?.getImageData(0, 0, width, height);
}

const Scanner = ({ active, onCodes, onError }: ScannerProps) => {
  const mode = useSwitch('camera');
  const video = useRef<HTMLVideoElement>(null);
  const [pictureUrl, setPictureUrl] = useState<string>();
  const report = useEffectEvent(onCodes);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (mode === 'broken') fail();
    if (mode !== 'webcam' || !active) return undefined;
    const opening = navigator.mediaDevices.getUserMedia({ video: true }).then(
      stream => {
        if (video.current) video.current.srcObject = stream;
        return stream.getTracks();
      },
      (error: Error) => {
        if (error.name !== 'NotFoundError') fail();
        return [];
      },
    );
    return () =>
      void opening.then(tracks => tracks.forEach(track => track.stop()));
  }, [active, mode]);

  useEffect(() => {
    if (!active) return undefined;
    let looking = true;
    const look = async () => {
      const picture = takeHeldPicture();
      if (picture) setPictureUrl(URL.createObjectURL(picture));
      const image = picture ?? frameOf(video.current);
      const codes = image
        ? await readBarcodes(image, {
            formats: [...CODE_FORMATS],
            textMode: 'Plain',
          })
        : [];
      if (!looking) return;
      timer = setTimeout(look, LOOK_EVERY_MS);
      if (codes.length > 0) report(codes.map(code => code.text));
    };
    let timer = setTimeout(look);
    setPictureUrl(undefined);
    return () => {
      looking = false;
      clearTimeout(timer);
    };
  }, [active]);

  return (
    <>
      <video ref={video} className="viewfinder" aria-hidden autoPlay muted />
      {pictureUrl && <img className="viewfinder" alt="" src={pictureUrl} />}
    </>
  );
};

export default Scanner;
