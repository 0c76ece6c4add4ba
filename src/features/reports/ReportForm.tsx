import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { reportMediaMutation, type MediaOwner } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { SheetContent } from '@/components/SheetContent';
import { TextField } from '@/components/TextField';
import { useCloseScreen } from '@/components/useCloseScreen';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { RequestError } from '@/features/auth/RequestError';
import { MAX_REASON_LENGTH } from '@/features/moderation/ReasonPrompt';

import { BlockMemberRow } from './BlockMemberRow';

const REASON_KEYS = [
  'wrongEvent',
  'sexual',
  'abuse',
  'privacy',
  'copyright',
  'spam',
  'other',
] as const;

interface ReportFormProps {
  mediaId: string;
  owner: MediaOwner | null;
}

/** Choosing a listed reason opens a step that confirms it, so that a stray tap reports nothing. */
export function ReportForm({ mediaId, owner }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [reasonKey, setReasonKey] = useState<(typeof REASON_KEYS)[number] | null>(null);
  const [typedReason, setTypedReason] = useState('');
  const report = useMutation({ ...reportMediaMutation(), meta: { hasInlineError: true } });
  const isSent = report.isSuccess || getErrorCode(report.error) === 'already_reported';
  useDiscardGuard(typedReason.trim() !== '' && !isSent);

  if (isSent) {
    return (
      <SheetContent>
        <EmptyView
          isCompact
          icon="shield"
          title={t('moderation.report.sentTitle')}
          message={t('moderation.report.sentMessage')}
        />
        {owner && <BlockMemberRow member={owner} />}
        <Button label={t('common.done')} onPress={closeScreen} />
      </SheetContent>
    );
  }

  if (reasonKey === null) {
    return (
      <SheetContent title={t('moderation.report.title')}>
        <RowGroup>
          {REASON_KEYS.map((key) => (
            <GroupRow
              key={key}
              label={t(`moderation.report.reasons.${key}`)}
              onPress={() => setReasonKey(key)}
            />
          ))}
        </RowGroup>
        {owner && <BlockMemberRow member={owner} />}
      </SheetContent>
    );
  }

  const title = t(`moderation.report.reasons.${reasonKey}`);
  const reason = reasonKey === 'other' ? typedReason.trim() : title;
  return (
    <SheetContent title={title} message={t('moderation.report.message')}>
      {reasonKey === 'other' && (
        <TextField
          label={t('moderation.report.otherReasonLabel')}
          value={typedReason}
          onChangeText={setTypedReason}
          maxLength={MAX_REASON_LENGTH}
          multiline
          autoFocus
        />
      )}
      <RequestError error={report.error} />
      <Button
        label={t('moderation.report.send')}
        isDisabled={reason === ''}
        isLoading={report.isPending}
        onPress={() => report.mutate({ path: { media_id: mediaId }, body: { reason } })}
      />
      <Button variant="plain" label={t('common.back')} onPress={() => setReasonKey(null)} />
    </SheetContent>
  );
}
