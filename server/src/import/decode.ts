import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { OperatorError } from '../errors';

/** What Korean spreadsheets are saved as. iconv-lite reads EUC-KR as its superset, CP949. */
const LIKELY_ENCODINGS = ['UTF-8', 'EUC-KR', 'UTF-16LE', 'UTF-16BE'];
const SAMPLE_BYTES = 256 * 1024;

export const ENCODING_HINT = 'name its encoding, such as --encoding cp949 or --encoding utf8';

export function decodeText(bytes: Buffer, chosen?: string): string {
  const encoding =
    chosen ?? analyse(bytes.subarray(0, SAMPLE_BYTES)).find(({ name }) => LIKELY_ENCODINGS.includes(name))?.name;
  const label = encoding ?? 'UTF-8';
  if (!iconv.encodingExists(label)) throw new OperatorError(`Unknown --encoding "${label}". Try cp949 or utf8.`);

  const text = iconv.decode(bytes, label).replace(/\r\n?/g, '\n');
  const garbled = text.search(/[\0\ufffd]/);
  if (garbled >= 0) {
    const line = text.slice(0, garbled).split('\n').length;
    throw new OperatorError(
      `Line ${line} is not ${label} text. If the file is a workbook, save it as .xlsx or CSV; otherwise ${ENCODING_HINT}.`,
    );
  }
  return text;
}
