package demo

func (l *loader) loadPayroll() {}
