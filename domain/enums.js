export const ROLES = ['manager', 'resident', 'provider'];
export const UNIT_TYPES = ['rental', 'condominium'];
export const TICKET_CATEGORIES = ['damage', 'request', 'complaint', 'other'];
export const THREAD_FILTERS = ['needsReply', 'unread', 'assignedToCurrentUser'];
export const WORK_ORDER_KINDS = ['enquiry', 'order'];
export const DOCUMENT_SCOPES = ['org', 'property', 'unit'];

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const PDF_MIME_TYPE = 'application/pdf';

// The assigneeId filter value that selects tickets without an assignee.
export const NO_ASSIGNEE = 'none';
