import { useGetConfigQuery } from '@/shared/api';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { requestFormChanged, type RequestForm } from '@/shared/redux/requestDraftSlice';

import { parseRequestForm, type ParsedRequestForm } from './requestForm';

export interface RequestFormState extends ParsedRequestForm {
  values: RequestForm;
  updateValues: (changes: Partial<RequestForm>) => void;
}

/** The form's values live in a persisted slice, so that they survive a restart. */
export function useRequestForm(): RequestFormState {
  const dispatch = useAppDispatch();
  const values = useAppSelector(state => state.requestDraft.form);
  const { data: config } = useGetConfigQuery();

  return {
    ...parseRequestForm(values, config),
    values,
    updateValues: changes => dispatch(requestFormChanged(changes)),
  };
}
