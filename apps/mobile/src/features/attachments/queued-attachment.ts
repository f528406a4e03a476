/** The persisted description of a queued message's file. */
export interface QueuedAttachment {
  storageKey: string
  name: string
  sizeBytes: number
  width: number | null
  height: number | null
  /** In epoch milliseconds. Set together with the request's `media_id`. */
  uploadedAt?: number
}
