package demo

func (l *loader) loadSwaps() {}
