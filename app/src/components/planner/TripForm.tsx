import { zodResolver } from '@hookform/resolvers/zod';
import { addDays, CalendarDate, daysBetween, localDate, Occasion, packTrip, text } from '@outfit/contract';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { call } from '../../services/api';
import { showError } from '../../services/prompts';
import { syncRecords } from '../../store/records';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Screen } from '../common/Screen';
import { FormDate } from './FormDate';
import { OccasionChoices } from './OccasionChoices';
import type { Trip } from './useSavedTrip';

const TRIP_OCCASIONS: Occasion[] = ['travel', 'work', 'beach', 'sport'];

const TripValues = z
  .object({
    city: text(100).trim().min(1, 'planner.cityMissing'),
    from: CalendarDate,
    to: CalendarDate,
    occasion: Occasion,
  })
  .refine(({ from, to }) => packTrip.body.shape.days.safeParse(daysBetween(from, to) + 1).success, {
    path: ['to'],
    message: 'planner.tripLength',
  });

export function TripForm({ onPacked }: { onPacked(trip: Trip): void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues, setValue, formState } = useForm<z.infer<typeof TripValues>>({
    resolver: zodResolver(TripValues),
    defaultValues: {
      city: '',
      from: addDays(localDate(), 1),
      to: addDays(localDate(), 4),
      occasion: 'travel',
    },
  });

  const keepLength = (from: string, before: string): void =>
    setValue('to', addDays(getValues('to'), daysBetween(before, from)));

  const pack = handleSubmit(({ city, from, to, occasion }) =>
    syncRecords()
      .then(() => call(packTrip, { body: { city, from, days: daysBetween(from, to) + 1, occasion } }))
      .then((packing) => onPacked({ ...packing, city, packed: [] }), showError),
  );

  return (
    <Screen
      back
      scroll
      title={t('planner.trip')}
      footer={<Button label={t('planner.makeList')} busy={formState.isSubmitting} onPress={pack} />}
    >
      <FormField control={control} name="city" label={t('planner.destination')} maxLength={100} />
      <FormDate control={control} name="from" label={t('planner.firstDay')} onChosen={keepLength} />
      <FormDate control={control} name="to" label={t('planner.lastDay')} />
      <Controller
        control={control}
        name="occasion"
        render={({ field }) => (
          <OccasionChoices options={TRIP_OCCASIONS} value={field.value} onChange={field.onChange} />
        )}
      />
    </Screen>
  );
}
