import { zodResolver } from '@hookform/resolvers/zod';
import { localDate, Occasion, Plan, type Stylebook } from '@outfit/contract';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../components/common/Button';
import { Segments } from '../components/common/Choices';
import { FormField } from '../components/common/FormField';
import { Screen } from '../components/common/Screen';
import { FormDate } from '../components/planner/FormDate';
import { LookField } from '../components/planner/LookField';
import { OccasionChoices } from '../components/planner/OccasionChoices';
import { formatDay } from '../i18n/format';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import {
  editWithUndo,
  lookOf,
  marked,
  moved,
  type SavedLook,
  selectPlans,
  selectStylebooksById,
} from '../store/records';
import { useLeaveGuard } from '../utils/useLeaveGuard';

const PlanValues = Plan.pick({
  date: true,
  kind: true,
  label: true,
  occasion: true,
  stylebookId: true,
  lookId: true,
});
type PlanValues = z.infer<typeof PlanValues>;

const EVENT_OCCASIONS = Occasion.exclude(['everyday']).options;

/** A stylebook made for an occasion starts an event of that name, on its date unless that has passed. */
function newPlan(date: string | undefined, stylebook: Stylebook | undefined): PlanValues {
  const today = localDate();
  const event = Boolean(stylebook?.occasion) && stylebook?.occasion !== 'everyday';
  return {
    date: date ?? (stylebook?.date && stylebook.date > today ? stylebook.date : today),
    kind: event ? 'event' : 'everyday',
    label: event ? stylebook?.title : '',
    occasion: Occasion.safeParse(stylebook?.occasion).data,
  };
}

export function PlanFormScreen({ navigation, route: { params } }: ScreenProps<'PlanForm'>): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const stylebooks = useAppSelector(selectStylebooksById);
  const plan = useAppSelector(selectPlans).find(({ id }) => id === params.id);
  const { stylebookId, lookId } = params;
  const { control, handleSubmit, setValue, formState } = useForm<PlanValues>({
    resolver: zodResolver(PlanValues),
    defaultValues: plan ?? {
      ...newPlan(params.date, stylebooks.get(stylebookId ?? '')),
      stylebookId,
      lookId,
    },
  });
  const values = useWatch({ control });
  const allowLeaving = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);
  const touched = { shouldDirty: true };

  // The look editor hands its look back through the route.
  useEffect(() => {
    if (!stylebookId) return;
    setValue('stylebookId', stylebookId, { shouldDirty: true });
    setValue('lookId', lookId, { shouldDirty: true });
  }, [setValue, stylebookId, lookId]);

  function chooseLook(saved: SavedLook | undefined): void {
    setValue('stylebookId', saved?.stylebook.id ?? null, touched);
    setValue('lookId', saved?.look.id ?? null, touched);
  }

  function openEditor(saved?: SavedLook): void {
    const occasion = values.kind === 'event' ? (values.occasion ?? undefined) : undefined;
    navigation.push('LookEditor', {
      stylebookId: saved?.stylebook.id,
      lookId: saved?.look.id,
      date: values.date,
      occasion,
      forPlan: true,
    });
  }

  const save = handleSubmit(({ label, occasion, ...rest }) => {
    const event = rest.kind === 'event';
    const fields = {
      ...plan,
      id: plan?.id ?? randomUUID(),
      ...rest,
      label: label?.trim() || null,
      occasion: event ? occasion : null,
    };
    const draft = moved(fields, rest.date, localDate());
    const rewear = draft.worn && draft.lookId !== plan?.lookId;
    dispatch(
      editWithUndo(
        { plans: [rewear ? marked(store.getState(), draft, true) : draft] },
        t('planner.plannedFor', { date: formatDay(rest.date) }),
      ),
    );
    allowLeaving();
    navigation.popTo('Home', { screen: 'Planner', params: { date: rest.date } });
  });

  return (
    <Screen
      back
      scroll
      title={t(plan ? 'planner.editPlan' : 'planner.addPlan')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormDate control={control} name="date" label={t('planner.date')} />
      <Segments
        label={t('planner.occasion')}
        options={Plan.shape.kind.options}
        value={values.kind}
        nameOf={(kind) => t(kind === 'event' ? 'planner.event' : 'garments.occasion.everyday')}
        onChange={(kind) => setValue('kind', kind, touched)}
      />
      <FormField control={control} name="label" label={t('planner.label')} maxLength={120} />
      {values.kind === 'event' && (
        <OccasionChoices
          options={EVENT_OCCASIONS}
          value={values.occasion}
          onChange={(occasion) => setValue('occasion', occasion, touched)}
        />
      )}
      <LookField
        saved={lookOf(values, stylebooks)}
        onChoose={chooseLook}
        onCreate={() => openEditor()}
        onEdit={openEditor}
      />
    </Screen>
  );
}
