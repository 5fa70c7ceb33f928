package demo

func (l *loader) loadStaffingRequirements() {}
