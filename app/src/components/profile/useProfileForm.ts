import { zodResolver } from '@hookform/resolvers/zod';
import { Profile } from '@outfit/contract';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  BLANK_PROFILE,
  deviceCurrency,
  deviceUnits,
  profileEdited,
  selectProfile,
} from '../../store/accountSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export interface ProfileFieldsProps {
  values: Profile;
  errors: UseFormReturn<z.input<typeof Profile>>['formState']['errors'];
  change(changes: Partial<Profile>): void;
}

interface ProfileForm {
  fields: ProfileFieldsProps;
  edited: boolean;
  validate(): Promise<boolean>;
  /** Saves the valid answers that were changed, and leaves the rest as another device may have set them. */
  save(): void;
}

export function useProfileForm(): ProfileForm {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(selectProfile);
  const [initial] = useState(saved ?? BLANK_PROFILE);
  const form = useForm({ resolver: zodResolver(Profile), defaultValues: initial });
  const values = useWatch({ control: form.control }) as Profile;
  const { errors } = form.formState;
  const changed = Profile.keyof().options.filter(
    (name) =>
      !Object.is(values[name], initial[name]) && String(values[name] ?? '') !== String(initial[name] ?? ''),
  );

  function change(changes: Partial<Profile>): void {
    for (const name of Object.keys(changes) as (keyof Profile)[]) {
      form.setValue(name, changes[name], { shouldValidate: name in errors });
    }
  }

  function save(): void {
    const valid = changed.filter((name) => Profile.shape[name].safeParse(values[name]).success);
    // The server words replies and orders offers by these, and cannot ask the device.
    const fromDevice = {
      currency: saved?.currency ?? deviceCurrency(),
      units: saved?.units ?? deviceUnits(),
      timeZone: getCalendars()[0].timeZone,
    };
    dispatch(
      profileEdited({ ...fromDevice, ...Object.fromEntries(valid.map((name) => [name, values[name]])) }),
    );
  }

  return {
    fields: { values, errors, change },
    edited: changed.length > 0,
    validate: () => form.trigger(),
    save,
  };
}

export const toggled = <T>(list: T[], member: T): T[] =>
  list.includes(member) ? list.filter((other) => other !== member) : [...list, member];

/** Choosing the same answer again takes it back. */
export const chosen = <T>(present: T | null | undefined, pressed: T): T | null =>
  present === pressed ? null : pressed;
