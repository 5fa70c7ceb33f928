package demo

func (l *loader) loadBids() {}
