package audit

import (
	"strings"

	"turnout/server/internal/api"
)

var kindsByRecordType = map[api.RecordType]api.AuditKind{
	api.RecordTypeShift:               api.AuditKindShift,
	api.RecordTypeSchedule:            api.AuditKindShift,
	api.RecordTypeRotation:            api.AuditKindShift,
	api.RecordTypeImport:              api.AuditKindShift,
	api.RecordTypeBid:                 api.AuditKindBid,
	api.RecordTypeSwap:                api.AuditKindSwap,
	api.RecordTypeTimeOff:             api.AuditKindTimeOff,
	api.RecordTypePtoBalance:          api.AuditKindTimeOff,
	api.RecordTypeAccrualPolicy:       api.AuditKindTimeOff,
	api.RecordTypeCorrection:          api.AuditKindTimecard,
	api.RecordTypeTimecard:            api.AuditKindTimecard,
	api.RecordTypePayRule:             api.AuditKindPayroll,
	api.RecordTypePayrollExport:       api.AuditKindPayroll,
	api.RecordTypeMember:              api.AuditKindMember,
	api.RecordTypeEvent:               api.AuditKindCommunication,
	api.RecordTypeMessage:             api.AuditKindCommunication,
	api.RecordTypeOrganization:        api.AuditKindSetting,
	api.RecordTypeUnit:                api.AuditKindSetting,
	api.RecordTypePosition:            api.AuditKindSetting,
	api.RecordTypePtoType:             api.AuditKindSetting,
	api.RecordTypeStaffingRequirement: api.AuditKindSetting,
}

// kindsByAction holds the actions whose kind differs from that of their record type.
var kindsByAction = map[api.AuditAction]api.AuditKind{
	api.AuditActionShiftAwarded: api.AuditKindBid,
}

func getKind(action api.AuditAction) api.AuditKind {
	if kind, ok := kindsByAction[action]; ok {
		return kind
	}
	recordType, _, _ := strings.Cut(string(action), ".")
	return kindsByRecordType[api.RecordType(recordType)]
}
