import { createHash } from 'node:crypto';
import { UnreadableImageError } from '../../src/application/Easel';

/** A JPEG's start and frame header, followed by `content`. Enough for the writer, but no picture. */
export function jpegBytes(width, height, content = '') {
  const bytes = Buffer.from('ffd8ffc00011080000000003012200021101031101', 'hex');
  bytes.writeUInt16BE(height, 7);
  bytes.writeUInt16BE(width, 9);
  return Buffer.concat([bytes, Buffer.from(content), Buffer.from('ffd9', 'hex')]);
}

/** Stands in for the stage. A file's bytes depend on its scene, which is added to `painted`. */
export function scenePainter({ files, newId }, painted = []) {
  const measure = async path => {
    const bytes = Buffer.from(await files.readBytes(path).catch(() => []));
    if (bytes.toString('hex', 0, 4) !== 'ffd8ffc0') {
      throw new UnreadableImageError();
    }
    return { height: bytes.readUInt16BE(7), width: bytes.readUInt16BE(9) };
  };
  return {
    measure,
    async paint(scene, pixelWidth, { format }) {
      await Promise.all(scene.images.map(({ path }) => measure(path)));
      const path = `tmp/${newId()}.${format}`;
      const digest = createHash('sha1').update(JSON.stringify(scene)).digest('hex');
      await files.writeBytes(
        path,
        jpegBytes(pixelWidth, Math.round((pixelWidth * scene.height) / scene.width), digest),
      );
      painted.push(scene);
      return path;
    },
  };
}
