import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  title: 'Mensajes',
  detailTitle: 'Mensaje',
  unread: 'Sin leer',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  received: {
    title: 'Recibidos',
    empty: 'Aún no hay mensajes',
    emptyHint: 'Los mensajes de tus administradores aparecen aquí.',
  },
  sent: {
    title: 'Enviados',
    empty: 'Aún no has enviado nada',
    emptyHint:
      'Escribe a todos, a una unidad o a algunas personas, y mira quién lo leyó.',
  },
  audience: {
    everyone: 'Para todos',
    units: 'Para {{names}}',
    you: 'Para ti',
    people_one: 'Para {{count}} persona',
    people_other: 'Para {{count}} personas',
  },
  compose: {
    title: 'Nuevo mensaje',
    to: 'Enviar a',
    recipientCount_one: 'Lo recibirá {{count}} persona.',
    recipientCount_other: 'Lo recibirán {{count}} personas.',
    unknownRecipientCount: 'Solo llega a miembros activos.',
    noRecipients: 'Todavía no le llegaría a nadie.',
    subject: 'Asunto',
    body: 'Mensaje',
    send: 'Enviar',
    sendTo_one: 'Enviar a {{count}} persona',
    sendTo_other: 'Enviar a {{count}} personas',
    sent_one: 'Enviado a {{count}} persona',
    sent_other: 'Enviado a {{count}} personas',
  },
  attachments: {
    title: 'Archivos adjuntos',
    count_one: '{{count}} adjunto',
    count_other: '{{count}} adjuntos',
    image: 'Imagen',
    add: 'Adjuntar archivo',
    remove: 'Quitar {{name}}',
    limits:
      'Hasta {{maxAttachmentCount}} archivos PDF, PNG o JPEG de 10 MB cada uno.',
    uploading: 'Subiendo…',
    unreadable: 'No se pudo abrir ese archivo. Elige otro.',
    unfinished:
      'Falta subir un archivo. Espera a que termine o quítalo antes de enviar.',
  },
  receipts: {
    title: 'Quién lo leyó',
    progress: 'Leído por {{readCount}} de {{recipientCount}}',
    open: 'Ver quién lo leyó',
    read: {
      label: 'Leído',
      empty: 'Nadie lo ha leído aún',
      emptyHint: 'Cada persona aparece aquí al abrir el mensaje.',
    },
    unread: {
      label: 'Sin leer',
      empty: 'Todos lo leyeron',
      emptyHint: 'No hace falta recordárselo a nadie.',
    },
  },
  deletion: {
    action: 'Eliminar mensaje',
    title: '¿Eliminar este mensaje?',
    consequence:
      'Desaparece para todos, con sus adjuntos y sus confirmaciones de lectura. No se puede deshacer.',
    confirm: 'Eliminar',
    done: 'Mensaje eliminado',
  },
  errors: {
    no_recipients:
      'Ningún miembro activo lo recibiría. Elige otros destinatarios.',
    unsupported_attachment: 'Este archivo no es PDF, PNG ni JPEG.',
    attachment_unavailable:
      'Un adjunto venció. Quita los archivos y vuelve a adjuntarlos.',
    too_many_uploads:
      'Subiste demasiados archivos sin enviarlos. Inténtalo de nuevo mañana.',
  },
};
