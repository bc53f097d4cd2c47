import * as v from 'valibot';
import {RANGE_LIMIT, TOP_DIFFICULTY, TOP_TABLE} from '../config/limits';
import {
  ColorSchema,
  CountSchema,
  IdSchema,
  NameSchema,
  StampSchema,
} from './fields';

export const SKILLS = ['add', 'sub', 'mul', 'div'] as const;
export const SkillSchema = v.picklist(SKILLS);
export type Skill = v.InferOutput<typeof SkillSchema>;

export const HELP_LEVELS = ['turned', 'outlines', 'silhouette'] as const;
export type HelpLevel = (typeof HELP_LEVELS)[number];

export const SCENE_IDS = [
  'twilight',
  'ocean',
  'forest',
  'space',
  'desert',
  'arctic',
  'city',
  'volcano',
  'sweets',
  'castle',
] as const;
export type SceneId = (typeof SCENE_IDS)[number];

export const AvatarSchema = v.object({
  shape: CountSchema,
  skin: CountSchema,
  hair: CountSchema,
  color: ColorSchema,
  accessory: CountSchema,
});
export type Avatar = v.InferOutput<typeof AvatarSchema>;

export const RangeBoundSchema = v.pipe(CountSchema, v.maxValue(RANGE_LIMIT));

/** The part of a profile that decides its questions. */
export const LevelSchema = v.object({
  skills: v.pipe(
    v.array(SkillSchema),
    v.minLength(1),
    v.maxLength(SKILLS.length),
  ),
  difficulty: v.pipe(CountSchema, v.minValue(1), v.maxValue(TOP_DIFFICULTY)),
  rangeMin: RangeBoundSchema,
  rangeMax: RangeBoundSchema,
  mcOnly: v.boolean(),
  tables: v.optional(
    v.pipe(
      v.array(v.pipe(CountSchema, v.minValue(1), v.maxValue(TOP_TABLE))),
      v.maxLength(TOP_TABLE),
    ),
  ),
});
export type Level = v.InferOutput<typeof LevelSchema>;

export function isLegalLevel({skills, rangeMin, rangeMax}: Level): boolean {
  return skills.length > 0 && rangeMin < rangeMax;
}

const profileFields = {
  id: IdSchema,
  name: NameSchema,
  avatar: AvatarSchema,
  ...LevelSchema.entries,
  teamId: v.optional(IdSchema),
  help: v.picklist(HELP_LEVELS),
  readAloud: v.boolean(),
  /** Questions a day; absent when the child has no goal. */
  dailyGoal: v.optional(v.pipe(CountSchema, v.minValue(1))),
  scene: v.picklist(SCENE_IDS),
  createdAt: StampSchema,
  updatedAt: StampSchema,
};

/** What the screens hold. Only an edit changes it, so it has no score. */
export const ProfileSchema = v.pipe(
  v.object(profileFields),
  v.check(profile => isLegalLevel(profile)),
);
export type Profile = v.InferOutput<typeof ProfileSchema>;

/** What is stored, synced and backed up. */
export const ProfileRecordSchema = v.pipe(
  v.object({
    ...profileFields,
    /** The sum of the games when it was written. It is never read back. */
    totalScore: CountSchema,
  }),
  v.check(record => isLegalLevel(record)),
);
export type ProfileRecord = v.InferOutput<typeof ProfileRecordSchema>;

export const TeamSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  color: ColorSchema,
  updatedAt: StampSchema,
});
export type Team = v.InferOutput<typeof TeamSchema>;
