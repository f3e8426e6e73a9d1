import {
  isStill,
  REPORT_REASONS,
  TEXT,
  type Person,
  type ReportRequest,
} from '@lvm/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { object, string, type InferType } from 'yup';
import { t } from '../locales';
import { useAppDispatch } from '../store/hooks';
import { enqueue } from '../store/outbox';
import { haptics } from '../utils/haptics';
import { newId } from '../utils/newId';
import { textSchema } from '../utils/textSchema';
import { useBlock } from './useBlock';
import { useOnline } from './useOnline';
import { useToast } from './useToast';

const schema = object({
  reason: string()
    .oneOf(REPORT_REASONS)
    .required(() => t('safety.report.reasonMissing')),
  note: textSchema(TEXT.note),
});

export type ReportFields = InferType<typeof schema>;

export interface ReportContext extends Pick<
  ReportRequest,
  'contextType' | 'contextId'
> {
  /** In a room, a picture of each person's tile, by their id. */
  stills?: Record<string, string | undefined>;
}

export interface Reporting {
  control: Control<ReportFields>;
  hasNote: boolean;
  send(): void;
  block(): void;
}

export function useReport(
  person: Person,
  { contextType, contextId, stills }: ReportContext,
  onDone: () => void
): Reporting {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const online = useOnline();
  // One id for the sheet, so that a double tap makes one report.
  const [id] = useState(newId);
  const block = useBlock();
  const { control, handleSubmit } = useForm<ReportFields>({
    resolver: yupResolver(schema),
    defaultValues: { note: '' },
    mode: 'onChange',
  });
  const note = useWatch({ control, name: 'note' });
  const name = person.displayName;

  function queue(fields: ReportFields): void {
    onDone();
    const still = stills?.[person.id];
    const body = {
      id,
      targetUserId: person.id,
      contextType,
      contextId,
      reason: fields.reason,
      note: fields.note || undefined,
      // A picture that the server would refuse must not cost the report.
      still: still && isStill(still) ? still : undefined,
    };
    dispatch(enqueue({ kind: 'report', body }));
    haptics.success();
    toast.show(t(`safety.report.${online ? 'sent' : 'queued'}`, { name }));
  }

  return {
    control,
    hasNote: note.trim() !== '',
    send: () => void handleSubmit(queue, haptics.error)(),
    block() {
      onDone();
      block(person);
    },
  };
}
