package demo

func (l *loader) loadPunches() {}
