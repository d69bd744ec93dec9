import { strToU8, zipSync } from 'fflate';

export const zipOf = (files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, data]) => [
        path,
        typeof data === 'string' ? strToU8(data) : data,
      ]),
    ),
  );

const page = (body) =>
  `<?xml version="1.0"?>\n<html xmlns="http://www.w3.org/1999/xhtml"><head><title/><script src="a.js"/></head>\n<body>${body}</body></html>`;

/**
 * The files of a small EPUB. `pages` holds each page's body by its name, and `contents` holds
 * `[link, title]` for each chapter.
 */
export function epubFiles({ title = '雨の日', pages, contents = [], version = 3 }) {
  const names = Object.keys(pages);
  const links = contents.map(([link, name]) =>
    version === 3
      ? `<li><a href="../text/${link}">${name}</a></li>`
      : `<navPoint><navLabel><text>${name}</text></navLabel><content src="../text/${link}"/></navPoint>`,
  );
  const isNav = version === 3 ? 'properties="nav"' : 'media-type="application/x-dtbncx+xml"';
  return {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml':
      '<container><rootfiles><rootfile full-path="item/book.opf"/></rootfiles></container>',
    'item/book.opf': `<package><metadata><dc:title>${title}</dc:title><dc:creator>山田花子</dc:creator></metadata>
      <manifest><item id="toc" href="toc/toc.xml" ${isNav}/>
      ${names.map((name) => `<item id="${name}" href="text/${encodeURI(name)}"/>`).join('')}</manifest>
      <spine>${names.map((name) => `<itemref idref="${name}"/>`).join('')}</spine></package>`,
    'item/toc/toc.xml':
      version === 3
        ? page(`<nav epub:type="toc"><ol>${links.join('')}</ol></nav>`)
        : `<ncx><navMap>${links.join('')}</navMap></ncx>`,
    ...Object.fromEntries(names.map((name) => [`item/text/${name}`, page(pages[name])])),
  };
}

const lines = (text) => Array.from({ length: 40 }, (_, at) => `<p>${text(at + 1)}</p>`).join('\n');

/** Two chapters of numbered lines. */
export const SMALL_BOOK = zipOf(
  epubFiles({
    pages: {
      'a.xhtml': `<h2>朝</h2><p><ruby>部屋<rt>ルーム</rt></ruby>で友達を待ちました。</p>${lines((n) => `${n}番の電車が来ました。`)}`,
      'b.xhtml': `<h2>夜</h2>${lines((n) => `${n}番の店で雨を見ました。`)}`,
    },
    contents: [
      ['a.xhtml', '朝'],
      ['b.xhtml', '夜'],
    ],
  }),
);
