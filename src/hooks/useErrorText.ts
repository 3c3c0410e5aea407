import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createErrorText } from '../services/api/errorText';

export function useErrorText() {
  const { t } = useTranslation();
  return useMemo(() => createErrorText(t), [t]);
}
