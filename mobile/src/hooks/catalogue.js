import {useQuery} from '@tanstack/react-query';

import {listExercises} from '../api/exercises';
import {useApi} from '../context/DeviceContext';
import {queryKeys} from '../sync/queryKeys';

const indexById = exercises =>
  Object.fromEntries(exercises.map(exercise => [exercise.id, exercise]));

export const useCatalogueQuery = () => {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.exercises,
    queryFn: () => listExercises(api),
    select: indexById,
    staleTime: Infinity,
  });
};

/** Returns the exercises by id. The root navigator has loaded them. */
export const useCatalogue = () => useCatalogueQuery().data;
