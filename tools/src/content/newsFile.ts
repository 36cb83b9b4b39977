import { isNewsItem, isWebUrl, type NewsItem } from '@spritefold/core';
import parseFrontMatter from 'gray-matter';

function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

/** `id` is the file's name without its extension, and starts with the item's date. */
export function parseNewsFile(id: string, text: string): NewsItem {
  const { data, content } = parseFrontMatter(text);
  const date = id.slice(0, 'YYYY-MM-DD'.length);
  const item = { id, date, title: data.title, body: unwrapParagraphs(content), link: data.link };
  if (item.link !== undefined && !isWebUrl(item.link)) {
    throw new Error(`link "${item.link}" is not an http or https URL`);
  }
  if (!isNewsItem(item) || item.title === '' || item.body === '') {
    throw new Error(
      'a news item needs a title, a body and a file name that starts with YYYY-MM-DD',
    );
  }
  return item;
}
