import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, type Control, type UseFormHandleSubmit } from 'react-hook-form';

import { useSaveAndClose } from '@/features/attendance/useSaveAndClose';

import { eventFormSchema, type EventFormValues } from './eventFormValues';

export type EventFormControl = Control<EventFormValues>;

interface EventForm {
  control: EventFormControl;
  handleSubmit: UseFormHandleSubmit<EventFormValues>;
  /** Closes the screen without the question about unsaved changes. */
  closeForm: () => void;
}

export function useEventForm(defaultValues: EventFormValues): EventForm {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues,
  });
  const { isDirty } = useFormState({ control });

  return { control, handleSubmit, closeForm: useSaveAndClose(isDirty) };
}
