import { gzipSync } from 'node:zlib';
import { createTar } from 'nanotar';
import { OPEN_JTALK_FOLDER } from '../../scripts/content/sources/readOpenJtalk.js';

/** Model-written, in the format of Open JTalk's dictionary. */
const FILES = {
  'naist-jdic.csv': [
    '大根,1,1,5000,名詞,一般,*,*,*,*,大根,ダイコン,ダイコン,0/4,C2',
    '食べる,2,2,6000,動詞,自立,*,*,一段,基本形,食べる,タベル,タベル,2/3,*',
    '食べ,2,2,6100,動詞,自立,*,*,一段,連用形,食べる,タベ,タベ,2/2,*',
    '森川,1,1,7000,名詞,固有名詞,人名,姓,*,*,森川,モリカワ,モリカワ,0/4,C1',
    '森川花子,1,1,9000,名詞,固有名詞,人名,一般,*,*,森川:花子,モリカワ:ハナコ,モリカワ:ハナコ,0/4:1/3,*',
  ],
  'unidic-csj.csv': [
    '辛い,2,2,8000,形容詞,自立,*,*,形容詞・アウオ段,基本形,辛い,カライ,カライ,2/3,*',
  ],
  'matrix.def': ['3 3', '0 1 -300', '1 2 450'],
};

export const TINY_OPEN_JTALK = gzipSync(
  createTar(
    Object.entries(FILES).map(([name, lines]) => ({
      name: `${OPEN_JTALK_FOLDER}/${name}`,
      data: `${lines.join('\n')}\n`,
      attrs: { mtime: 0 },
    })),
  ),
);
