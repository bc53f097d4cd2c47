/** Lower case, without accents, and split at anything that is not a letter. */
export function plainWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .replace(/(\p{Ll})(Name)/gu, '$1 $2')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? []
  );
}

// Each list has a line for English, Spanish, German and French.
const wordsIn = (lines: string): ReadonlySet<string> =>
  new Set(lines.trim().split(/\s+/));

/** In a heading, these mark what a child is called in class. */
export const NICKNAME_WORDS = wordsIn(`
  preferred nickname known
  apodo
  rufname spitzname
  surnom usuel
`);

export const FIRST_NAME_WORDS = wordsIn(`
  first firstname fname given givenname forename forenames
  pila
  vorname vornamen vor
  prenom prenoms
`);

export const SURNAME_WORDS = wordsIn(`
  last lastname lname surname surnames family familyname
  apellido apellidos
  nachname nachnamen familienname zuname
  famille patronyme
`);

/** Alone, each means the whole name. Beside one part of it, it means the other. */
export const NAME_WORDS = wordsIn(`
  name names fullname studentname
  nombre nombres
  namen
  nom noms
`);

export const PUPIL_WORDS = wordsIn(`
  pupil pupils student students child children learner learners kids
  alumno alumna alumnos alumnas alumnado estudiante estudiantes
  schuler schulerin schulerinnen schulers schueler schulername kind kinder kindes
  eleve eleves enfant enfants
`);

/** Words for headings that are surnames too, and so prove nothing alone. */
export const ALSO_SURNAMES = wordsIn('child last given kind schuler schueler');

/** These add nothing to a heading, as in "Nom de l’élève" or "Schüler/in". */
export const FILLER_WORDS = wordsIn(`
  s of the and as full legal display christian
  a del y completo primer segundo paterno materno
  des der und in innen n vollstandiger
  de l d et complet usage
`);

/** A cell with one of these is about the class, not a child. */
export const TITLE_WORDS = wordsIn(`
  class classroom classlist grade year period room homeroom school elementary primary academy teacher roster attendance group table team term semester total report exported generated printed updated notes
  clase curso grado grupo aula colegio escuela ceip primaria lista listado profesor profesora maestro maestra equipo
  klasse klassenliste schulerliste namensliste schule grundschule schuljahr jahrgang gruppe tisch lehrer lehrerin lehrkraft gesamt summe anzahl seite
  classe ecole liste groupe annee niveau enseignant enseignante maitresse equipe effectif
`);

/** The same, but only at its start: later on, some of these are surnames. */
export const TITLE_STARTS = wordsIn(`
  mr mrs ms miss mx dr page register
  sr sra srta senor senora
  herr frau
  mme mlle madame monsieur
`);

/** Whole cells from a register's other columns, and their headings. */
export const OTHER_CELLS = wordsIn(`
  yes true false boy boys girl girls male female present absent jr ii iii null none id no number age gender date email
  si ninos ninas masculino femenino presente ausente edad sexo fecha
  ja nein junge jungen madchen mannlich weiblich nr alter geschlecht datum
  oui non garcon garcons fille filles masculin feminin sexe
`);

/** They start a surname, as in "van Dijk" and "de la Cruz". */
export const PARTICLES = wordsIn(`
  van
  de del la las los da dos
  von der den zu
  du le
`);
