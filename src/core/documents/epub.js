/** @import { Chapter, Work } from './chapters.js' */
import { DomHandler, DomUtils } from 'htmlparser2';
import { decodeText } from '../files/decodeText.js';
import { BookParser } from './BookParser.js';
import { chaptersByHeadings, titleOf } from './chapters.js';
import { readPage } from './htmlPage.js';
import { isHeading } from './markedText.js';
import { checkSize, refusal } from './refusals.js';

/**
 * @typedef {ReturnType<typeof import('../files/zip.js').openZip>} ZipFiles
 * @typedef {ReturnType<typeof DomUtils.findAll>[number]} Element
 * @typedef {{ path: string, anchor: string, title: string }} ContentsEntry
 */

export const CONTAINER = 'META-INF/container.xml';
const LICENCES = /(^|\/)(rights\.xml|license\.lcpl|sinf\.xml)$/;

/** Whatever their prefix. @param {string} name @param {Pick<Element, 'children'>} parent */
const elements = (name, parent) =>
  DomUtils.findAll((element) => element.name.replace(/.*:/, '') === name, parent.children);

/** @param {Element} [element] */
function textOf(element) {
  if (!element) return '';
  ['rt', 'rp'].flatMap((name) => elements(name, element)).forEach(DomUtils.removeElement);
  return titleOf(DomUtils.textContent(element));
}

/** A name with a bare % in it is no valid address, but books have them. @param {string} address */
function unescaped(address) {
  try {
    return decodeURIComponent(address).normalize('NFC');
  } catch {
    return address;
  }
}

/** Where a link leads in the book. @param {string} from A path. @param {string} link */
function resolve(from, link = '') {
  const [file, anchor = ''] = link.split('#').map(unescaped);
  const steps = file.startsWith('/') ? [] : from.split('/').slice(0, file ? -1 : undefined);
  for (const step of file.split('/')) {
    if (step === '..') steps.pop();
    else if (step && step !== '.') steps.push(step);
  }
  return { path: steps.join('/'), anchor };
}

/** @param {ZipFiles} files @param {string} root The folder of the book, where it was zipped with it. */
function openBook(files, root) {
  const byPath = new Map(files.map((file) => [file.path.toLowerCase(), file]));
  /** @param {string} path */
  const find = (path) => byPath.get((root + path).toLowerCase());
  let unpacked = 0;
  /** @param {string} path */
  function markup(path) {
    const file = find(path);
    if (!file) throw refusal('damaged');
    checkSize((unpacked += file.size), 'text');
    const text = decodeText(file.read());
    if (text !== null && /^\s*(<|$)/.test(text)) return text;
    throw refusal(files.some((one) => LICENCES.test(one.path)) ? 'drm' : 'damaged');
  }
  /** A file that is not there has no elements. @param {string} path */
  function xml(path) {
    const handler = new DomHandler();
    new BookParser(handler, { xmlMode: true }).end(find(path) ? markup(path) : '');
    return handler.root;
  }
  return { markup, xml };
}

/**
 * The table of contents of EPUB 3, or else that of EPUB 2.
 * @param {ReturnType<typeof openBook>} book @param {string} nav @param {string} ncx
 * @returns {ContentsEntry[]}
 */
function readContents({ xml }, nav, ncx) {
  const lists = elements('nav', xml(nav));
  const list = lists.find(({ attribs }) => /\btoc\b/.test(attribs['epub:type'])) ?? lists[0];
  const links = list ? elements('a', list) : [];
  if (links.length)
    return links.map((a) => ({ ...resolve(nav, a.attribs.href), title: textOf(a) }));
  return elements('navPoint', xml(ncx)).map((point) => ({
    ...resolve(ncx, elements('content', point)[0]?.attribs.src),
    title: textOf(elements('text', point)[0]),
  }));
}

/**
 * A page that the contents do not name continues its chapter, as after an illustration, unless it
 * has a heading of its own.
 * @param {{ path: string, html: string }[]} pages @param {ContentsEntry[]} contents
 */
function chaptersOf(pages, contents) {
  /** @type {Chapter[]} */
  const chapters = [];
  for (const { path, html } of pages) {
    const titles = new Map(
      contents.filter((entry) => entry.path === path).map(({ anchor, title }) => [anchor, title]),
    );
    for (const { anchor, lines } of readPage(html, new Set(titles.keys()))) {
      const last = chapters.at(-1);
      const heading = isHeading(lines[0] ?? '') && last?.lines.length !== 0 && titleOf(lines[0]);
      const title = titles.get(anchor) || heading || null;
      if (title || !last) chapters.push({ title, lines });
      else last.lines = last.lines.concat(lines);
    }
  }
  const withText = chapters.filter(({ lines }) => lines.length > 0);
  return withText.length === 1 && withText[0].lines.slice(1).some(isHeading)
    ? chaptersByHeadings(withText[0].lines)
    : withText;
}

/** @param {ZipFiles} files @param {string} root @returns {Work} */
export function readEpub(files, root) {
  const book = openBook(files, root);
  const [rootfile] = elements('rootfile', book.xml(CONTAINER));
  const packagePath = resolve('', rootfile?.attribs['full-path']).path;
  const opf = book.xml(packagePath);
  const items = elements('item', opf).map(({ attribs }) => ({
    id: attribs.id,
    type: attribs['media-type'] ?? '',
    isNav: /\bnav\b/.test(attribs.properties),
    path: resolve(packagePath, attribs.href).path,
  }));
  const byId = new Map(items.map((item) => [item.id, item]));
  const spine = elements('itemref', opf).flatMap(({ attribs }) => byId.get(attribs.idref) ?? []);
  if (spine.length === 0) throw refusal('damaged');

  // A book without DRM may list its fonts here.
  const locked = elements('CipherReference', book.xml('META-INF/encryption.xml')).map(
    ({ attribs }) => resolve('', attribs.URI).path,
  );
  if (spine.some(({ path }) => locked.includes(path))) throw refusal('drm');

  const pages = spine
    .filter(({ type, isNav }) => !isNav && !type.startsWith('image/'))
    .map(({ path }) => ({ path, html: book.markup(path) }));
  const nav = items.find(({ isNav }) => isNav)?.path ?? '';
  const ncx = items.find(({ type }) => type.includes('dtbncx'))?.path ?? '';
  return {
    format: 'epub',
    title: textOf(elements('title', opf)[0]),
    author: textOf(elements('creator', opf)[0]),
    chapters: chaptersOf(pages, readContents(book, nav, ncx)),
  };
}
