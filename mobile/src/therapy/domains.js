export const DISCIPLINES = ['motor', 'cognitive', 'speech'];

const DOMAINS_BY_DISCIPLINE = {
  motor: ['upperLimb', 'lowerLimb', 'fineMotor'],
  cognitive: ['attention', 'memory'],
  speech: ['speech'],
};

/** Returns all six domains, those of `leadingDisciplines` first. */
export const listDomains = (leadingDisciplines = []) =>
  [...new Set([...leadingDisciplines, ...DISCIPLINES])].flatMap(
    discipline => DOMAINS_BY_DISCIPLINE[discipline],
  );

/** Returns the newest {score, createdAt} of `domain`. `assessments` is newest first. */
export const findLatestScore = (assessments, domain) => {
  const assessment = assessments.find(({scores}) => domain in scores);
  return (
    assessment && {
      score: assessment.scores[domain],
      createdAt: assessment.createdAt,
    }
  );
};

/**
 * Returns {domain, entries} for each domain with a score or a note, in the order
 * of `assessments`. An entry with only a note has the score null.
 */
export const groupAssessmentsByDomain = assessments =>
  listDomains()
    .map(domain => ({
      domain,
      entries: assessments
        .filter(({scores, notes}) => domain in scores || notes[domain])
        .map(({scores, notes, ...assessment}) => ({
          ...assessment,
          score: scores[domain] ?? null,
          note: notes[domain],
        })),
    }))
    .filter(({entries}) => entries.length > 0);

/** Returns the index of a score's description: 0, 1-2, 3-4, 5-6, 7-8, 9 or 10. */
export const getScaleIndex = score => (score === 10 ? 6 : Math.ceil(score / 2));
