import { TEST_LOGIN } from './login';

interface Titles {
  titleEn: string;
  titleHe: string;
}

type BookSource = Titles & { text: string };
type FormBody = URLSearchParams | FormData;

export function buildBookForm(categoryId: string, book: BookSource): FormData {
  const form = new FormData();
  form.append('title_en', book.titleEn);
  form.append('title_he', book.titleHe);
  form.append('category_id', categoryId);
  form.append('file', new Blob([book.text]), 'book.md');
  return form;
}

/** Uses the publisher's console over HTTP, with no browser. */
export class ConsoleClient {
  private readonly apiUrl: string;
  private cookie = '';

  constructor(apiUrl: string) {
    this.apiUrl = apiUrl;
  }

  /** Returns a client of another instance, with this client's session. */
  copySession(apiUrl: string): ConsoleClient {
    const client = new ConsoleClient(apiUrl);
    client.cookie = this.cookie;
    return client;
  }

  async signIn(): Promise<void> {
    await this.postForm('/publisher/sign-in', new URLSearchParams(TEST_LOGIN));
  }

  /** Returns the id of the new category. */
  async createCategory({ titleEn, titleHe }: Titles): Promise<string> {
    const form = new URLSearchParams({ title_en: titleEn, title_he: titleHe });
    await this.postForm('/publisher/categories', form);
    return this.findLastCategoryId();
  }

  async findLastCategoryId(): Promise<string> {
    const page = await (await this.sendRequest('/publisher/books/new')).text();
    return [...page.matchAll(/<option value="([^"]+)"/g)].at(-1)?.[1] ?? '';
  }

  /** Returns the id of the new book, which has version 1. */
  async uploadBook(categoryId: string, book: BookSource): Promise<string> {
    const path = await this.postForm('/publisher/books/new', buildBookForm(categoryId, book));
    return path.slice(path.lastIndexOf('/') + 1);
  }

  /** Returns the id of the new book, which has version 2. */
  async publishBook(categoryId: string, book: BookSource): Promise<string> {
    const bookId = await this.uploadBook(categoryId, book);
    const form = new URLSearchParams({ version: '1', change: 'publish' });
    await this.postForm(`/publisher/books/${bookId}/status`, form);
    return bookId;
  }

  /** Sends a GET, or a POST if there is a `body`, and does not follow a redirect. */
  sendRequest(path: string, body?: FormBody): Promise<Response> {
    const headers = { cookie: this.cookie };
    return fetch(this.apiUrl + path, { method: body ? 'POST' : 'GET', headers, body, redirect: 'manual' });
  }

  /** Returns the path to which the console redirects. */
  async postForm(path: string, body: FormBody): Promise<string> {
    const response = await this.sendRequest(path, body);
    const location = response.headers.get('location');
    if (!location) throw new Error(`POST ${path} returned status ${response.status}`);
    this.cookie = response.headers.get('set-cookie')?.split(';')[0] ?? this.cookie;
    return new URL(location, this.apiUrl).pathname;
  }
}
