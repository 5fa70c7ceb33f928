import type { auditActions as english } from '../en/auditActions';

export const auditActions: typeof english = {
  organization: {
    created: '{{actor}} creó la organización',
    updated: '{{actor}} cambió los ajustes de la organización',
    pay_codes_updated: '{{actor}} cambió los códigos de pago',
  },
  unit: {
    created: '{{actor}} agregó la unidad {{name}}',
    updated: '{{actor}} cambió la unidad {{name}}',
    archived: '{{actor}} archivó la unidad {{name}}',
    restored: '{{actor}} restauró la unidad {{name}}',
    deleted: '{{actor}} eliminó la unidad {{name}}',
  },
  position: {
    created: '{{actor}} agregó el puesto {{name}}',
    updated: '{{actor}} cambió el puesto {{name}}',
    archived: '{{actor}} archivó el puesto {{name}}',
    restored: '{{actor}} restauró el puesto {{name}}',
    deleted: '{{actor}} eliminó el puesto {{name}}',
  },
  pto_type: {
    created: '{{actor}} agregó el tipo de tiempo libre {{name}}',
    updated: '{{actor}} cambió el tipo de tiempo libre {{name}}',
    archived: '{{actor}} archivó el tipo de tiempo libre {{name}}',
    restored: '{{actor}} restauró el tipo de tiempo libre {{name}}',
    deleted: '{{actor}} eliminó el tipo de tiempo libre {{name}}',
  },
  member: {
    created: '{{actor}} inscribió a {{member}}',
    updated: '{{actor}} cambió el perfil de {{member}}',
    updated_own: '{{member}} cambió su propio perfil',
    deactivated: '{{actor}} desactivó a {{member}}',
    reactivated: '{{actor}} reactivó a {{member}}',
    invited: '{{actor}} envió una invitación a {{member}}',
    signed_out: '{{actor}} cerró todas las sesiones de {{member}}',
    preferences_updated: '{{member}} cambió sus ajustes de notificaciones',
    calendar_subscribed: '{{member}} creó un enlace de calendario',
    calendar_unsubscribed:
      '{{actor}} desactivó el enlace de calendario de {{member}}',
  },
  shift: {
    created: '{{actor}} creó un turno',
    created_open: '{{actor}} publicó un turno vacante',
    created_draft: '{{actor}} creó un borrador de turno',
    updated: '{{actor}} editó un turno',
    updated_assigned: '{{actor}} editó el turno de {{member}}',
    published: '{{actor}} publicó el turno de {{member}}',
    unpublished: '{{actor}} devolvió un turno a borradores',
    unpublished_assigned:
      '{{actor}} devolvió el turno de {{member}} a borradores',
    opened: '{{actor}} abrió un turno a postulaciones',
    opened_assigned: '{{actor}} abrió el turno de {{member}} a postulaciones',
    assigned: '{{actor}} asignó un turno a {{member}}',
    assigned_swap: '{{actor}} pasó un turno a {{member}} por un intercambio',
    assigned_cover: '{{actor}} pasó un turno a {{member}} como reemplazo',
    awarded: '{{actor}} adjudicó un turno a {{member}}',
    awarded_volunteer: '{{actor}} asignó a {{member}}, que se ofreció',
    awarded_mandatory: '{{actor}} convocó a {{member}} de forma obligatoria',
    acknowledged: '{{member}} confirmó su convocatoria obligatoria',
    split: '{{actor}} dividió un turno',
    split_assigned: '{{actor}} dividió el turno de {{member}}',
    cancelled: '{{actor}} canceló un turno',
    cancelled_assigned: '{{actor}} canceló el turno de {{member}}',
  },
  bid: {
    created: '{{member}} se postuló',
    withdrawn: '{{actor}} retiró la postulación de {{member}}',
    withdrawn_own: '{{member}} retiró su postulación',
    awarded: '{{actor}} eligió la postulación de {{member}}',
    rejected: '{{actor}} no eligió la postulación de {{member}}',
    invalidated:
      'La postulación de {{member}} se cerró porque {{actor}} cambió el turno',
  },
  swap: {
    created: '{{member}} ofreció un intercambio a {{counterpart}}',
    created_cover: '{{member}} pidió un reemplazo a {{counterpart}}',
    created_anyone:
      '{{member}} pidió un reemplazo a cualquier persona elegible',
    accepted: '{{counterpart}} aceptó el intercambio de {{member}}',
    accepted_cover: '{{counterpart}} aceptó reemplazar a {{member}}',
    declined: '{{actor}} rechazó el intercambio de {{member}}',
    declined_cover: '{{actor}} rechazó reemplazar a {{member}}',
    approved:
      '{{actor}} aprobó el intercambio de {{member}} con {{counterpart}}',
    approved_cover:
      '{{actor}} aprobó que {{counterpart}} reemplace a {{member}}',
    denied: '{{actor}} denegó el intercambio de {{member}} con {{counterpart}}',
    denied_cover: '{{actor}} denegó que {{counterpart}} reemplace a {{member}}',
    cancelled:
      '{{actor}} canceló el intercambio de {{member}} con {{counterpart}}',
    cancelled_cover:
      '{{actor}} canceló la solicitud de reemplazo de {{member}}',
    invalidated:
      'El intercambio de {{member}} con {{counterpart}} se canceló porque {{actor}} cambió un turno',
    invalidated_cover:
      'La solicitud de reemplazo de {{member}} se canceló porque {{actor}} cambió el turno',
    expired: 'El intercambio de {{member}} con {{counterpart}} venció',
    expired_cover: 'La solicitud de reemplazo de {{member}} venció',
  },
  time_off: {
    requested: '{{member}} solicitó tiempo libre',
    recorded: '{{actor}} registró una ausencia de {{member}}',
    approved: '{{actor}} aprobó el tiempo libre de {{member}}',
    denied: '{{actor}} denegó el tiempo libre de {{member}}',
    cancelled: '{{actor}} canceló el tiempo libre de {{member}}',
    cancelled_own: '{{member}} canceló su tiempo libre',
  },
  pto_balance: {
    adjusted: '{{actor}} ajustó el saldo de {{member}}',
  },
  accrual_policy: {
    created: '{{actor}} agregó la política de acumulación {{name}}',
    updated: '{{actor}} cambió la política de acumulación {{name}}',
    deleted: '{{actor}} eliminó la política de acumulación {{name}}',
    assigned:
      '{{actor}} asignó la política de acumulación {{name}} a {{members}}',
    unassigned:
      '{{actor}} quitó a {{members}} de la política de acumulación {{name}}',
    posted: 'Se acumuló tiempo libre para {{members}} según {{name}}',
  },
  correction: {
    requested: '{{member}} solicitó una corrección de su hoja de horas',
    requested_reported_out: '{{member}} informó que salió antes',
    applied: '{{actor}} corrigió la hoja de horas de {{member}}',
    approved: '{{actor}} aprobó la corrección de {{member}}',
    approved_reported_out:
      '{{actor}} aceptó la salida informada por {{member}}',
    denied: '{{actor}} denegó la corrección de {{member}}',
    cancelled: '{{member}} canceló su corrección',
    superseded: '{{actor}} sustituyó la corrección de {{member}} por otra',
  },
  timecard: {
    approved: '{{actor}} aprobó la hoja de horas de {{member}}',
    comp_time_elected:
      '{{actor}} eligió cuántas horas extra acumula {{member}}',
    comp_time_elected_own: '{{member}} eligió cuántas horas extra acumular',
  },
  pay_rule: {
    created: '{{actor}} agregó la regla de pago {{name}}',
    updated: '{{actor}} cambió la regla de pago {{name}}',
    assigned: '{{actor}} asignó la regla de pago {{name}} a {{members}}',
    unassigned: '{{actor}} quitó a {{members}} de la regla de pago {{name}}',
  },
  payroll_export: {
    created: '{{actor}} exportó la nómina de {{members}}',
  },
  event: {
    created: '{{actor}} creó el evento {{name}}',
    updated: '{{actor}} cambió el evento {{name}}',
    cancelled: '{{actor}} canceló el evento {{name}}',
  },
  message: {
    sent: '{{actor}} envió el mensaje “{{name}}”',
    deleted: '{{actor}} eliminó el mensaje “{{name}}”',
  },
  staffing_requirement: {
    created: '{{actor}} agregó un mínimo de personal',
    updated: '{{actor}} cambió un mínimo de personal',
    deleted: '{{actor}} quitó un mínimo de personal',
  },
  rotation: {
    created: '{{actor}} creó la rotación {{name}}',
    updated: '{{actor}} cambió la rotación {{name}}',
    archived: '{{actor}} archivó la rotación {{name}}',
    restored: '{{actor}} restauró la rotación {{name}}',
    member_added: '{{actor}} puso a {{member}} en un equipo de {{name}}',
    member_moved: '{{actor}} cambió la asignación de {{member}} en {{name}}',
    member_removed: '{{actor}} quitó a {{member}} de la rotación {{name}}',
    generated: '{{actor}} generó turnos con la rotación {{name}}',
    regenerated:
      '{{actor}} volvió a generar los turnos de la rotación {{name}}',
    withdrawn: '{{actor}} retiró los turnos futuros de la rotación {{name}}',
  },
  import: {
    completed: '{{actor}} importó un archivo',
    completed_members: '{{actor}} importó miembros',
    completed_shifts: '{{actor}} importó turnos',
  },
};
