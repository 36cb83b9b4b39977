import type { CatalogLevel } from '@spritefold/core';

import type { DownloadErrorCode } from '../../stores/downloadStore';
import type { ColorName } from '../../theme';

export const LEVEL_BADGES: Record<CatalogLevel, { text: string; color: ColorName }> = {
  beginner: { text: 'Beginner', color: 'success' },
  advanced: { text: 'Advanced', color: 'drawActions' },
};

export const DOWNLOAD_ERROR_MESSAGES: Record<DownloadErrorCode, string> = {
  unreachable: 'Download failed',
  notFound: 'No longer available',
  newerVersion: 'Update the app to get this one',
  storage: 'Not saved. Free some space.',
};
