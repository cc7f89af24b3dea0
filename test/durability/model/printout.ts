import { createHash } from 'node:crypto';
import { buildHeading } from '../../../src/domain/services/presentation';
import { buildFormBlocks } from '../../../src/features/documents/domain/formBlocks';
import { testLocale } from '../../standIns/testLocale';

/** By signature image, the addendum that it stands under in `text`. Blank is the main part. */
function findSignedAddenda(text) {
  const signedAddenda = {};
  let addendum = '';
  for (const [token] of text.matchAll(/Extra\d+|images\/id-\d+\.png/g)) {
    if (token.startsWith('Extra')) {
      addendum = token;
    } else {
      signedAddenda[token] = addendum;
    }
  }
  return signedAddenda;
}

/**
 * Every value that the model enters is a unique word, such as `Text12`, and every image has a unique
 * path. A printout lists those in `text`, so printouts compare without the app's digests.
 */
function parsePrintout(text) {
  const findAll = pattern => [...new Set(text.match(pattern))].sort();
  return {
    content: findAll(/(Text|Project|Job)\d+|images\/id-\d+\.jpg/g).join(),
    to: findAll(/Contact\d+/g).join(),
    letterhead: findAll(/Company\d+/g).join(),
    signaturePaths: findAll(/images\/id-\d+\.png/g),
    addenda: findAll(/Extra\d+/g).join(),
    signedAddenda: findSignedAddenda(text),
    tracking: findAll(/Answer\d+|VOID/g).join(),
  };
}

/** All that two PDFs of one revision must have in common. */
export const describeRevision = ({ content, addenda, to, letterhead, signaturePaths }) =>
  [content, addenda, to, letterhead, ...signaturePaths].join(' ');

/** What the app shows of `opened`, to a signer and on its pages. */
export function readFormPrintout(opened) {
  const heading = buildHeading(opened, testLocale);
  return parsePrintout(JSON.stringify([heading, buildFormBlocks(opened, heading)]));
}

/** Reads a PDF from its bytes: each page image of the painter stand-in holds its scene's SHA-1. */
export function createPdfReader(phone) {
  const scenesByHash = new Map();
  return bytes => {
    for (const scene of phone.painted.splice(0)) {
      const hash = createHash('sha1').update(JSON.stringify(scene)).digest('hex');
      const itemsFromTop = [...scene.labels, ...scene.images, ...(scene.photos ?? [])].sort(
        (first, second) => first.y - second.y,
      );
      scenesByHash.set(hash, JSON.stringify(itemsFromTop));
    }
    const hashes = bytes.toString('latin1').match(/[\da-f]{40}(?=\xff\xd9)/g);
    return parsePrintout(hashes.map(hash => scenesByHash.get(hash)).join());
  };
}
