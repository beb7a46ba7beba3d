import { uuidv7 } from "uuidv7";
import { z } from "zod";

/** Any UUID, in lower case so that ids compare as PostgreSQL compares them. Brand it for each record. */
export const uuidSchema = z.guid().toLowerCase();

export const userIdSchema = uuidSchema.brand<"UserId">();
export const sessionIdSchema = uuidSchema.brand<"SessionId">();
export const companyIdSchema = uuidSchema.brand<"CompanyId">();
export const teamIdSchema = uuidSchema.brand<"TeamId">();
export const inviteIdSchema = uuidSchema.brand<"InviteId">();
export const categoryIdSchema = uuidSchema.brand<"CategoryId">();
export const questionIdSchema = uuidSchema.brand<"QuestionId">();
export const itemIdSchema = uuidSchema.brand<"ItemId">();
export const commentIdSchema = uuidSchema.brand<"CommentId">();
export const upvoteIdSchema = uuidSchema.brand<"UpvoteId">();
export const objectiveIdSchema = uuidSchema.brand<"ObjectiveId">();
export const keyResultIdSchema = uuidSchema.brand<"KeyResultId">();
export const checkInIdSchema = uuidSchema.brand<"CheckInId">();
export const kpiIdSchema = uuidSchema.brand<"KpiId">();
export const projectIdSchema = uuidSchema.brand<"ProjectId">();
export const threadIdSchema = uuidSchema.brand<"ThreadId">();
export const messageIdSchema = uuidSchema.brand<"MessageId">();
export const noticeIdSchema = uuidSchema.brand<"NoticeId">();
export const integrationIdSchema = uuidSchema.brand<"IntegrationId">();
export const apiTokenIdSchema = uuidSchema.brand<"ApiTokenId">();

export type UserId = z.infer<typeof userIdSchema>;
export type SessionId = z.infer<typeof sessionIdSchema>;
export type CompanyId = z.infer<typeof companyIdSchema>;
export type TeamId = z.infer<typeof teamIdSchema>;
export type InviteId = z.infer<typeof inviteIdSchema>;
export type CategoryId = z.infer<typeof categoryIdSchema>;
export type QuestionId = z.infer<typeof questionIdSchema>;
export type ItemId = z.infer<typeof itemIdSchema>;
export type CommentId = z.infer<typeof commentIdSchema>;
export type UpvoteId = z.infer<typeof upvoteIdSchema>;
export type ObjectiveId = z.infer<typeof objectiveIdSchema>;
export type KeyResultId = z.infer<typeof keyResultIdSchema>;
export type CheckInId = z.infer<typeof checkInIdSchema>;
export type KpiId = z.infer<typeof kpiIdSchema>;
export type ProjectId = z.infer<typeof projectIdSchema>;
export type ThreadId = z.infer<typeof threadIdSchema>;
export type MessageId = z.infer<typeof messageIdSchema>;
export type NoticeId = z.infer<typeof noticeIdSchema>;
export type IntegrationId = z.infer<typeof integrationIdSchema>;
export type ApiTokenId = z.infer<typeof apiTokenIdSchema>;

export function newId<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  return schema.parse(uuidv7());
}
