// Command turnout is the production server.
package main

func main() {}
