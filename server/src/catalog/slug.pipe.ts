import { Injectable, NotFoundException, type PipeTransform } from '@nestjs/common';

/** The form of every catalogue id and package key. */
export const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

/** Answers 404 to a route parameter that cannot name an item, without a query. */
@Injectable()
export class SlugPipe implements PipeTransform<string, string> {
  transform(value: string): string {
    if (!SLUG_PATTERN.test(value)) throw new NotFoundException();
    return value;
  }
}
