import { ArchiveError } from '@data/archive/ArchiveError';
import { ImportError } from '@data/import/ImportError';
import { getErrorMessage } from '@ui/shared/errors';
import { i18next } from '@ui/shared/i18n';

const t = i18next.getFixedT(null, 'transfer');

/** Why a chosen file cannot be used, in the player's words. */
export function getFileErrorMessage(error: unknown): string {
  if (error instanceof ImportError) return t(`errors.import.${error.code}`);
  if (error instanceof ArchiveError) return t(`errors.archive.${error.code}`);
  return t('errors.unreadable');
}

export function getExportErrorMessage(error: unknown): string {
  return error instanceof ArchiveError ? getFileErrorMessage(error) : getErrorMessage(error);
}
