export const messages = {
  title: 'Messages',
  detailTitle: 'Message',
  unread: 'Unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  received: {
    title: 'Inbox',
    empty: 'No messages yet',
    emptyHint: 'Messages from your administrators appear here.',
  },
  sent: {
    title: 'Sent',
    empty: 'Nothing sent yet',
    emptyHint:
      'Write to everyone, a unit or a few people, and see who has read it.',
  },
  audience: {
    everyone: 'To everyone',
    units: 'To {{names}}',
    you: 'To you',
    people_one: 'To {{count}} person',
    people_other: 'To {{count}} people',
  },
  compose: {
    title: 'New message',
    to: 'Send to',
    recipientCount_one: '{{count}} person will get this message.',
    recipientCount_other: '{{count}} people will get this message.',
    unknownRecipientCount: 'Only active members get it.',
    noRecipients: 'This would reach nobody yet.',
    subject: 'Subject',
    body: 'Message',
    send: 'Send',
    sendTo_one: 'Send to {{count}} person',
    sendTo_other: 'Send to {{count}} people',
    sent_one: 'Sent to {{count}} person',
    sent_other: 'Sent to {{count}} people',
  },
  attachments: {
    title: 'Attachments',
    count_one: '{{count}} attachment',
    count_other: '{{count}} attachments',
    image: 'Image',
    add: 'Attach a file',
    remove: 'Remove {{name}}',
    limits: 'Up to {{maxAttachmentCount}} PDF, PNG or JPEG files, 10 MB each.',
    uploading: 'Uploading…',
    unreadable: "Couldn't open that file. Choose another.",
    unfinished:
      'A file has not been uploaded. Wait for it or remove it, then send.',
  },
  receipts: {
    title: 'Read receipts',
    progress: 'Read by {{readCount}} of {{recipientCount}}',
    open: 'See who has read it',
    read: {
      label: 'Read',
      empty: 'Nobody has read it yet',
      emptyHint: 'People appear here as they open the message.',
    },
    unread: {
      label: 'Not read yet',
      empty: 'Everyone has read it',
      emptyHint: 'There is nobody to remind.',
    },
  },
  deletion: {
    action: 'Delete message',
    title: 'Delete this message?',
    consequence:
      'It disappears for everyone, with its attachments and read receipts. This cannot be undone.',
    confirm: 'Delete',
    done: 'Message deleted',
  },
  errors: {
    no_recipients: 'No active member would get this. Choose other recipients.',
    unsupported_attachment: 'This file is not a PDF, PNG or JPEG.',
    attachment_unavailable:
      'An attachment has expired. Remove the files and attach them again.',
    too_many_uploads:
      'You have uploaded too many files without sending them. Try again tomorrow.',
  },
};
